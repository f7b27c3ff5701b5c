import type { en } from './locales/en';

type ExtraPluralKey<Key> = Key extends `${infer Base}_other` ? `${Base}_${'few' | 'many'}` : never;

type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & { [Key in ExtraPluralKey<keyof Source>]?: string };

/** Every key of the English dictionary, plus the plural forms that other languages need. */
export type Dictionary = Translation<typeof en>;
