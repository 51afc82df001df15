import { QueryClient } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';

import { ApiError } from '../api/api-error';
import { buyPack, completeUnfinishedPurchases, restorePacks } from './purchases';

const UNFINISHED = { kind: 'self', platform: 'ios', receipt: 'receipt', isFinished: false };
const FINISHED = { ...UNFINISHED, isFinished: true };

function createContext(storePurchases = []) {
  return {
    api: { call: vi.fn().mockResolvedValue({ pack: { kind: 'self' } }) },
    billing: {
      purchase: vi.fn().mockResolvedValue(UNFINISHED),
      restore: vi.fn().mockResolvedValue(storePurchases),
      finishPurchase: vi.fn().mockResolvedValue(),
    },
    queryClient: new QueryClient(),
  };
}

test('a granted purchase is finished', async () => {
  const context = createContext();

  await buyPack(context, 'self');

  expect(context.billing.finishPurchase).toHaveBeenCalledWith(UNFINISHED);
});

test('a purchase stays unfinished when the server is unreachable', async () => {
  const context = createContext();
  context.api.call.mockRejectedValue(new ApiError('offline', 'no response'));

  await expect(buyPack(context, 'self')).rejects.toThrow('no response');
  expect(context.billing.finishPurchase).not.toHaveBeenCalled();
});

test('a cancelled purchase gives no pack', async () => {
  const context = createContext();
  context.billing.purchase.mockResolvedValue(null);

  expect(await buyPack(context, 'self')).toBeNull();
});

test('buying again after an interruption does not charge again', async () => {
  const context = createContext([UNFINISHED]);

  expect(await buyPack(context, 'self')).toEqual({ kind: 'self' });
  expect(context.billing.purchase).not.toHaveBeenCalled();
});

test('a finished purchase is not redeemed at start-up', async () => {
  expect(await completeUnfinishedPurchases(createContext([FINISHED]))).toEqual([]);
});

test('a refused receipt does not block restoring the others', async () => {
  const context = createContext([FINISHED, FINISHED]);
  context.api.call.mockRejectedValueOnce(new ApiError('invalid_receipt', 'revoked'));

  expect(await restorePacks(context)).toHaveLength(1);
});
