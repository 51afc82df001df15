import type { Endpoint } from '@duru/core/api/endpoint';
import { applyDecorators, Header, HttpCode, RequestMapping, RequestMethod } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiOperation, ApiProduces, ApiResponse } from '@nestjs/swagger';

/** Lets guards read a handler's contract. */
export const Contract = Reflector.createDecorator<Endpoint>();

/** Declares a handler's method, path, status, access and OpenAPI entry from its shared contract. */
export function Route(endpoint: Endpoint): MethodDecorator {
  const { method, path, summary, response, contentType, isPublic } = endpoint;
  const status = endpoint.status ?? (response || contentType ? 200 : 204);
  return applyDecorators(
    RequestMapping({ method: RequestMethod[method], path }),
    HttpCode(status),
    Contract(endpoint),
    ApiOperation({ summary, security: isPublic ? [] : [{ bearer: [] }] }),
    ApiResponse(response ? { status, standardSchema: response } : { status }),
    ...(contentType ? [Header('content-type', contentType), ApiProduces(contentType)] : []),
  );
}
