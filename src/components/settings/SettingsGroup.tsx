import type { ReactNode } from 'react';
import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Divider } from '../Divider';

interface SettingsGroupProps {
  title?: string;
  footnote?: string;
  /** Dividers start where the rows' text does. */
  hasIcons?: boolean;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function SettingsGroup({ title, footnote, hasIcons = true, children }: SettingsGroupProps) {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <AppText
          role="heading"
          variant="subhead"
          weight="medium"
          color="textSecondary"
          className="px-5"
        >
          {title}
        </AppText>
      )}
      <View className="mx-3 rounded-card bg-surface-raised">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider className={`-mt-px ${hasIcons ? 'ms-[46px]' : 'ms-3.5'}`} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="caption" color="textTertiary" className="px-5">
          {footnote}
        </AppText>
      )}
    </View>
  );
}
