import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServiceRecord } from '@trayecto/domain/career/record';
import type { Career } from '@/utils/career';
import { AdjustButton, CoverButton, GiveEndButton } from '../total/FixButtons';
import { DoubtfulWarning } from '../total/TotalWarnings';
import { Warning } from '../total/Warning';

interface RecordStandingProps {
  record: ServiceRecord;
  career: Career;
}

/** Whatever is unusual about how a record counts, and how to change it. */
export function RecordStanding({
  record,
  career: { doubtful, uncovered, flags },
}: RecordStandingProps): ReactElement {
  const { t } = useTranslation();
  const period = doubtful.find(one => one.record === record);
  const lacksEnd = uncovered.withoutEnd.includes(record);
  const isLeftOut = record.adjustment === 'left_out';
  return (
    <>
      {period && <DoubtfulWarning period={period} />}
      {record.missingNote && !period ? (
        <Warning
          title={t('career.mark.missing')}
          message={record.missingNote}
        />
      ) : null}
      {flags.get(record.id) === 'uncovered' && (
        <Warning
          title={t('career.review.thisUncovered')}
          message={t(
            `career.review.${lacksEnd ? 'withoutEndHint' : 'thisUncoveredHint'}`
          )}
        >
          {lacksEnd ? (
            <GiveEndButton recordId={record.id} />
          ) : (
            <CoverButton recordId={record.id} />
          )}
        </Warning>
      )}
      {record.adjustment && (
        <Warning
          tone="info"
          icon="account-edit-outline"
          title={t(`career.mark.${record.adjustment}`)}
          message={t(`career.record.${isLeftOut ? 'leftOut' : 'closedByYou'}`)}
        >
          <AdjustButton
            kind="outlined"
            recordId={record.id}
            input={{ action: 'undo' }}
            label={t(`career.record.${isLeftOut ? 'countAgain' : 'reopen'}`)}
          />
        </Warning>
      )}
    </>
  );
}
