import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

interface LeaveRequest {
  leaveScreen: (isInputDiscarded: boolean) => void;
}

const mountedGuards: ((request: LeaveRequest) => void)[] = [];

/** Calls `leaveScreen` at once or, while a `DiscardGuard` is mounted, after the user agrees. */
export function confirmDiscard(leaveScreen: LeaveRequest['leaveScreen']): void {
  const askUser = mountedGuards.at(-1);
  if (askUser) askUser({ leaveScreen });
  else leaveScreen(false);
}

/** Mount it while a form has unsaved input. A sheet needs its own: iOS shows no sibling modal. */
export function DiscardGuard() {
  const { t } = useTranslation();
  const [request, setRequest] = useState<LeaveRequest>();
  useEffect(() => {
    mountedGuards.push(setRequest);
    return () => void mountedGuards.splice(mountedGuards.indexOf(setRequest), 1);
  }, []);

  function discardInput() {
    setRequest(undefined);
    request?.leaveScreen(true);
  }

  return (
    <Dialog
      icon="pencil-off-outline"
      title={t('discard.title')}
      isOpen={!!request}
      onClose={() => setRequest(undefined)}
      closeLabel={t('discard.cancel')}
      action={{ label: t('discard.confirm'), variant: 'destructive', onPress: discardInput }}
    />
  );
}
