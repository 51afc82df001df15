import type { Formatter } from '@duru/core/format/formatter';
import type { Language } from '@duru/core/language';
import type { TripContent } from '@duru/core/trip/trip';

import type { AssistantTools } from '../assistant-tools';
import type { Messages } from '../messages/en';
import type { Action, Focus } from '../parser/action';
import type { Subject } from '../subjects/subject';

/** What a handler works with. `trip` includes the changes of the message's earlier actions. */
export interface Turn {
  tools: AssistantTools;
  trip: TripContent;
  today: string;
  language: Language;
  messages: Messages;
  format: Formatter;
  getName: (record: { name: string; nameKo: string }) => string;
  getCityName: (cityId: string) => string;
}

export interface Outcome {
  /** Falsy entries are left out. */
  lines: (string | null | false | undefined)[];
  /** The proposed trip. */
  trip?: TripContent;
  choices?: string[];
  /** True when the next message is expected to complete the action. */
  isQuestion?: boolean;
  focus?: Partial<Focus>;
}

/** `subjects` are those of `action.subjectIds`. */
export type Handler = (
  turn: Turn,
  action: Action,
  subjects: Subject[],
) => Outcome | Promise<Outcome>;
