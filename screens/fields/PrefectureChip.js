import { PREFECTURE_CODES } from '@sabacho/functions/models/prefectures.js';
import { OptionChip } from '../../components/Menu.js';
import { useWording } from '../../contexts/LanguageContext.js';

export function PrefectureChip(props) {
  const { t, format } = useWording();
  const options = PREFECTURE_CODES.map((code) => ({ value: code, label: format.prefecture(code) }));
  return <OptionChip title={t('fields.prefecture')} options={options} {...props} />;
}
