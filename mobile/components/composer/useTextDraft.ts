import { useToast } from '@/components/ui/Toast';
import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/useStore';
import { translateError } from '@/i18n/errors';
import { selectDraft, updateDraft } from '@/store/drafts';
import { sendText } from '@/store/messages';

/** The composer's stored text and reply target, and the actions on them. */
export function useTextDraft(plotId: string) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showToast = useToast();
  const draft = useAppSelector((state) => selectDraft(state, plotId));

  const getCurrentText = () => selectDraft(store.getState(), plotId).text;
  const setText = (text: string) => void dispatch(updateDraft({ plotId, text }));
  const cancelReply = () =>
    dispatch(updateDraft({ plotId, replyToMessageId: null, replyToTreatmentId: null }));

  /** Clears the input at once, so that a second tap sends nothing and further typing starts a new message. */
  async function sendDraft() {
    const text = getCurrentText();
    if (!text.trim()) return;
    const queuing = dispatch(sendText({ plotId, text }));
    setText('');
    try {
      await queuing.unwrap();
    } catch (error) {
      setText([text, getCurrentText()].filter(Boolean).join('\n'));
      showToast(translateError(error));
    }
  }

  return { draft, setText, cancelReply, sendDraft };
}
