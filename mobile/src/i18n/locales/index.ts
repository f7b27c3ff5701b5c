import type { Language } from '../../domain/settings';
import type { Dictionary } from '../dictionary';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { nl } from './nl';
import { pl } from './pl';

export const dictionaries: Record<Language, Dictionary> = { en, de, fr, it, es, pl, nl };
