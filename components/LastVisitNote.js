import { useWording } from '../contexts/LanguageContext.js';
import { Notice } from './Notice.js';

export function LastVisitNote({ visit }) {
  const { t, format } = useWording();
  if (!visit) return null;
  return (
    <Notice
      icon="note-text-outline"
      message={t('note.from', { day: format.date(visit.checkedInAt, 'fullDay') })}
      detail={visit.note}
    />
  );
}
