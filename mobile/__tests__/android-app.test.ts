import { describeApp } from './support/app-suite';

describe('a Korean Android phone, with the vector map', () => describeApp('android', 'ko-KR'));
