interface Messages {
  [key: string]: string | Messages;
}

/** Korean has no singular form, so it needs only the `_other` key of a plural. */
type KoreanMessages<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : KoreanMessages<English[Key]>;
};

/** Makes a missing or extra Korean message a type error. */
export function defineMessages<English extends Messages>(messages: {
  en: English;
  ko: NoInfer<KoreanMessages<English>>;
}) {
  return messages;
}
