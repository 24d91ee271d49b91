import { userNameSchema } from '@plotside/contract';
import { z } from 'zod';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAppDispatch } from '@/hooks/useStore';
import { updateProfile } from '@/store/session';

const nameFormSchema = z.object({ name: userNameSchema });

/** A form that saves the user's display name. */
export function useNameForm(initialName: string, onSaved?: () => void) {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useSchemaForm(nameFormSchema, { name: initialName });
  const saveName = useAsyncAction(() =>
    handleSubmit(async (changes) => {
      await dispatch(updateProfile(changes)).unwrap();
      onSaved?.();
    })(),
  );
  return { control, saveName };
}
