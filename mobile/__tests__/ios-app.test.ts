import { describeApp } from './support/app-suite';

describe('an English iPhone, with Apple Maps', () => describeApp('ios', 'en-US'));
