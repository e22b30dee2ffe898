import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useConfirm } from '../contexts/ConfirmContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { showToast } from './feedback.js';

/** A form checked against `schema` when saved. A failed `save` leaves all that was typed in place. */
export function useSavingForm({ schema, defaultValues, save }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const saving = useMutation({ mutationFn: (values) => save(values) });
  return { ...form, saving, submit: form.handleSubmit((values) => saving.mutate(values)) };
}

/** A form with a screen to itself: it asks before changes are left behind, and closes once saved. */
export function useScreenForm({ savedMessage, ...options }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const form = useSavingForm(options);
  const isSaved = form.saving.isSuccess;

  usePreventRemove(form.formState.isDirty && !isSaved, async ({ data }) => {
    if (await confirm('discardChanges')) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isSaved) return;
    if (savedMessage) showToast(savedMessage);
    navigation.goBack();
  }, [isSaved, savedMessage, navigation]);

  return form;
}

/** The id of the document that a form will create. It stays the same, so a retry cannot double it. */
export function useNewId() {
  const [id] = useState(useServices().backend.newId);
  return id;
}
