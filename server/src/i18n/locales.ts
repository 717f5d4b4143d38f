import da from './locales/da.json' with { type: 'json' };
import de from './locales/de.json' with { type: 'json' };
import en from './locales/en.json' with { type: 'json' };
import fr from './locales/fr.json' with { type: 'json' };
import it from './locales/it.json' with { type: 'json' };
import nb from './locales/nb.json' with { type: 'json' };
import sv from './locales/sv.json' with { type: 'json' };

export const locales = ['en', 'da', 'de', 'fr', 'it', 'nb', 'sv'] as const;

export type Locale = (typeof locales)[number];
export type Messages = typeof en;

export const messagesByLocale: Record<Locale, Messages> = { en, da, de, fr, it, nb, sv };
