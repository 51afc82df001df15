import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { Inject, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';

import { SETTINGS, type Settings } from '../settings/settings';

/** Builds absolute URLs. It never reads a request's Host header, which the client controls. */
@Injectable()
export class PublicOrigin {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly adapterHost: HttpAdapterHost,
  ) {}

  buildUrl(path: string): string {
    return (this.settings.PUBLIC_URL ?? this.getLoopbackOrigin()) + path;
  }

  private getLoopbackOrigin(): string {
    const server = this.adapterHost.httpAdapter.getHttpServer() as Server;
    return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  }
}
