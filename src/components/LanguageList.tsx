import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Language } from '@/domain/language';
import { LANGUAGES } from '@/domain/language';

import { OptionRow } from './OptionRow';

/** Not translated: people must find their own language in an interface that they cannot read. */
const NATIVE_NAMES: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
  fr: 'Français',
  he: 'עברית',
  tr: 'Türkçe',
  fa: 'فارسی',
};

interface LanguageListProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageList({ value, onChange }: LanguageListProps) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup">
      {LANGUAGES.map((language, index) => (
        <OptionRow
          key={language}
          title={NATIVE_NAMES[language]}
          detail={language === value ? undefined : t(`languages.${language}`)}
          isSelected={language === value}
          hasDivider={index < LANGUAGES.length - 1 && LANGUAGES[index + 1] !== value}
          onPress={() => onChange(language)}
        />
      ))}
    </View>
  );
}
