import { setStringAsync } from 'expo-clipboard';
import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { useMessage } from '@/hooks/useMessage';
import { useAppDispatch } from '@/hooks/useStore';
import { updateDraft } from '@/store/drafts';
import type { FeedMessage } from '@/store/feed';
import { deleteUnsentMessage } from '@/store/outbox';
import { getCopyableText } from './message-text';
import { MessageQuote } from './Quote';

interface MessageActions {
  canReply: (message: FeedMessage) => boolean;
  startReply: (messageId: string) => void;
  openOptions: (messageId: string) => void;
  confirmDeletion: (messageId: string) => void;
  showMessage: (messageId: string) => unknown;
}

interface MessageActionsProviderProps extends Pick<MessageActions, 'showMessage'> {
  plotId: string;
  isWritable: boolean;
  children: ReactNode;
}

const MessageActionsContext = createContext<MessageActions | null>(null);

export function useMessageActions(): MessageActions {
  const actions = use(MessageActionsContext);
  if (!actions) throw new Error('useMessageActions requires a MessageActionsProvider');
  return actions;
}

/** Holds the options sheet and the delete dialog outside the rows, which are recycled. */
export function MessageActionsProvider({
  plotId,
  isWritable,
  showMessage,
  children,
}: MessageActionsProviderProps) {
  const { t } = useTranslation(['feed', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const today = useToday();
  const [overlay, setOverlay] = useState<{ type: 'options' | 'deletion'; messageId: string }>();
  const message = useMessage(plotId, overlay?.messageId);
  const closeOverlay = () => setOverlay(undefined);

  const actions = useMemo<MessageActions>(
    () => ({
      canReply: ({ kind, isRedacted, localStatus }) =>
        isWritable && kind !== 'system' && !isRedacted && localStatus !== 'failed',
      startReply(replyToMessageId) {
        setOverlay(undefined);
        void dispatch(updateDraft({ plotId, replyToMessageId, replyToTreatmentId: null }));
      },
      openOptions: (messageId) => setOverlay({ type: 'options', messageId }),
      confirmDeletion: (messageId) => setOverlay({ type: 'deletion', messageId }),
      showMessage,
    }),
    [dispatch, plotId, isWritable, showMessage],
  );

  const copy = useAsyncAction(async (text: string) => {
    closeOverlay();
    if (await setStringAsync(text)) showToast(t('actions.copied'));
  }, showToast);

  const copyableText = message && getCopyableText(message, today);
  const isDeletable = message?.localStatus === 'queued' || message?.localStatus === 'failed';
  return (
    <MessageActionsContext value={actions}>
      {children}
      {message && overlay?.type === 'options' && (
        <Sheet isOpen title={t('actions.title')} onClose={closeOverlay}>
          <MessageQuote message={message} surfaceClass="bg-feed" />
          {actions.canReply(message) && (
            <ListRow
              icon="reply-outline"
              label={t('actions.reply')}
              onPress={() => actions.startReply(message.id)}
            />
          )}
          {!!copyableText && (
            <ListRow
              icon="content-copy"
              label={t('actions.copy')}
              onPress={() => copy.run(copyableText)}
            />
          )}
          {isDeletable && (
            <ListRow
              isDestructive
              icon="trash-can-outline"
              label={t('common:delete')}
              onPress={() => actions.confirmDeletion(message.id)}
            />
          )}
        </Sheet>
      )}
      {isDeletable && overlay?.type === 'deletion' && (
        <ConfirmDialog
          isDestructive
          icon="trash-can-outline"
          title={t('actions.deleteTitle')}
          description={t('actions.deleteDescription')}
          onClose={closeOverlay}
          confirmLabel={t('common:delete')}
          onConfirm={() => dispatch(deleteUnsentMessage(message.id)).unwrap()}
        />
      )}
    </MessageActionsContext>
  );
}
