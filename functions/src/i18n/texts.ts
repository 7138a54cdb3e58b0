import type { Language } from '@tidystamp/domain';
import { ENGLISH_TEXTS, type Texts } from './en';
import { SPANISH_TEXTS } from './es';

export const TEXTS: Record<Language, Texts> = { en: ENGLISH_TEXTS, es: SPANISH_TEXTS };
