import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Declaration, FeedRow, SightingReport } from '@/domain/feed/feed-rows';
import { getRowDate, isDeclaration, selectNote } from '@/domain/feed/feed-rows';
import { getRegionName } from '@/domain/places/regions';
import type { CivilDate } from '@/domain/time/civil-date';
import { countDaysBetween } from '@/domain/time/civil-date';
import { toCivilDate } from '@/domain/time/time-zone';
import { useDeclarationText } from '@/hooks/useDeclarationText';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/hooks/useLanguage';

import { AppText } from '../AppText';
import { StatusChip } from '../StatusChip';
import { DeclarationBadge } from './DeclarationBadge';

/** Indexed by the age of the update in days. */
const RECENT_STAMP_KEYS = ['feed.stamp.today', 'feed.stamp.yesterday'] as const;

function DetailLine({ children }: { children: ReactNode }) {
  return (
    <AppText variant="subhead" color="textSecondary">
      {children}
    </AppText>
  );
}

function DeclarationDetails({
  declaration,
  today,
}: {
  declaration: Declaration;
  today: CivilDate;
}) {
  return <DetailLine>{useDeclarationText(declaration, today, 'long')}</DetailLine>;
}

function ReportDetails({ report }: { report: SightingReport }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const note = selectNote(report, useLanguage());

  return (
    <>
      <DetailLine>{t('feed.report.evening', { date: formatDate(getRowDate(report)) })}</DetailLine>
      {note !== null && <DetailLine>{note}</DetailLine>}
    </>
  );
}

interface FeedRowItemProps {
  row: FeedRow;
  today: CivilDate;
  timeZone: string;
}

export function FeedRowItem({ row, today, timeZone }: FeedRowItemProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const language = useLanguage();
  const updatedMs = row.updatedAt.getTime();
  const updatedDate = toCivilDate(updatedMs, timeZone);

  return (
    <View accessible role="listitem" className="gap-0.5 border-t border-border py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText weight="medium" className="shrink">
          {getRegionName(row.region, language)}
        </AppText>
        {isDeclaration(row) ? (
          <DeclarationBadge status={row.status} />
        ) : (
          <StatusChip
            label={t(`feed.report.${row.result}`)}
            status={row.result === 'not_seen' ? 'off' : 'on'}
          />
        )}
      </View>
      {isDeclaration(row) ? (
        <DeclarationDetails declaration={row} today={today} />
      ) : (
        <ReportDetails report={row} />
      )}
      <AppText variant="caption" color="textTertiary">
        {t(RECENT_STAMP_KEYS[countDaysBetween(updatedDate, today)] ?? 'feed.stamp.date', {
          date: formatDate(updatedDate, {
            width: 'short',
            hasYear: updatedDate.year !== today.year,
          }),
          time: formatTime(updatedMs, timeZone),
        })}
      </AppText>
    </View>
  );
}
