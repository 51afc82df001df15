import { act, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import Sheet from '../src/components/Sheet';
import ToastHost from '../src/components/ToastHost';
import '../src/i18n/language';
import { showToast } from '../src/store/toast-store';

function Page({ isSheetOpen }) {
  return (
    <>
      {isSheetOpen && <Sheet title="Sheet" onClose={jest.fn()} />}
      <ToastHost />
    </>
  );
}

const setSheetOpen = isOpen => screen.rerender(<Page isSheetOpen={isOpen} />);
const raiseToast = () => act(() => showToast({ message: 'Not saved' }));
const queryToastInModal = () => within(screen.UNSAFE_getByType(Modal)).queryByText('Not saved');

beforeEach(() => {
  render(<Page isSheetOpen={false} />);
});

test('a toast raised while a sheet is open shows once, inside its modal', () => {
  setSheetOpen(true);

  raiseToast();

  expect(screen.getAllByText('Not saved')).toHaveLength(1);
  expect(queryToastInModal()).toBeOnTheScreen();
});

test('a toast outlives the sheet that raised it', () => {
  setSheetOpen(true);
  raiseToast();

  setSheetOpen(false);

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('an earlier toast does not cover a new sheet', () => {
  raiseToast();

  setSheetOpen(true);

  expect(queryToastInModal()).toBeNull();
});
