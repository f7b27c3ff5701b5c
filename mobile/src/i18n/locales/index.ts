import type { Dictionary } from '../dictionary';
import { en } from './en';

export const dictionaries: Record<string, Dictionary> = { en };
