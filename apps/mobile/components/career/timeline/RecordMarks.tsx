import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ServiceRecord } from '@trayecto/domain/career/record';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { space } from '@/theme/tokens';
import type { Career } from '@/utils/career';

const TONES = {
  current: 'accent',
  doubtful: 'warning',
  uncovered: 'warning',
  missing: 'warning',
  left_out: 'muted',
  closed: 'muted',
  manual: 'muted',
} as const;

interface RecordMarksProps {
  record: ServiceRecord;
  companions?: ServiceRecord[];
  career: Career;
}

export function RecordMarks({
  record,
  companions = [],
  career,
}: RecordMarksProps): ReactElement | null {
  const { t } = useTranslation();
  const marks = [
    [record, ...companions].some(one => one === career.currentPost) &&
      'current',
    career.flags.get(record.id),
    record.missingSince && 'missing',
    record.adjustment,
    record.source === 'manual' && 'manual',
  ].filter(Boolean) as (keyof typeof TONES)[];
  if (marks.length === 0) return null;
  return (
    <Row wrap gap="xs" style={styles.marks}>
      {marks.map(mark => (
        <Badge key={mark} label={t(`career.mark.${mark}`)} tone={TONES[mark]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ marks: { marginTop: space.xs } });
