import type { ReportTarget } from '@trayecto/domain/moderation/report';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useBlocking, type NamedTeacher } from '@/hooks/useBlocks';
import { ReportForm } from './ReportForm';

interface SafetySheetProps {
  isOpen: boolean;
  onClose: () => void;
  teacher: NamedTeacher;
  /** What can be reported. Without it, the sheet only blocks. */
  target?: ReportTarget;
  isBlocked?: boolean;
  onBlocked?: () => void;
  /** Shown above the choices: what the sheet is about. */
  children?: ReactNode;
}

/** Reports something of another teacher's, or blocks them. */
export function SafetySheet({
  isOpen,
  onClose,
  teacher,
  target,
  isBlocked,
  onBlocked,
  children,
}: SafetySheetProps): ReactElement {
  const { t } = useTranslation();
  const [isReporting, setReporting] = useState(false);
  const { block, unblock } = useBlocking(teacher);
  const { name } = teacher;
  const reportLabel = target && t(`moderation.report.${target.targetType}`);

  function close(): void {
    setReporting(false);
    onClose();
  }

  function toggleBlock(): void {
    close();
    if (isBlocked) unblock();
    else void block(onBlocked);
  }

  return (
    <Sheet
      title={(isReporting && reportLabel) || name}
      isOpen={isOpen}
      onClose={close}
    >
      {children}
      {isReporting && target ? (
        <ReportForm target={target} onSent={close} />
      ) : (
        <InsetGroup>
          {reportLabel && (
            <ListRow
              icon="flag-outline"
              title={reportLabel}
              description={t('moderation.reportHint')}
              onPress={() => setReporting(true)}
              needsNetwork
            />
          )}
          <ListRow
            icon={
              isBlocked ? 'account-check-outline' : 'account-cancel-outline'
            }
            title={t(
              isBlocked ? 'moderation.unblockName' : 'moderation.blockName',
              { name }
            )}
            destructive={!isBlocked}
            onPress={toggleBlock}
            needsNetwork
          />
        </InsetGroup>
      )}
    </Sheet>
  );
}
