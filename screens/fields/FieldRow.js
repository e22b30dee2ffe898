import { useNavigation } from '@react-navigation/native';
import { hasPosition } from '@sabacho/functions/models/checkIn.js';
import { Row } from '../../components/Row.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { dotted } from '../../utils/format.js';

const FIELD_KIND_ICONS = { indoor: 'warehouse', outdoor: 'pine-tree', both: 'home-group' };

export function FieldRow({ field, ...props }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  return (
    <Row
      icon={FIELD_KIND_ICONS[field.kind] ?? 'flag-outline'}
      title={field.name}
      subtitle={dotted(
        format.prefecture(field.prefecture),
        field.kind && t(`fieldKinds.${field.kind}`),
        !hasPosition(field) && t('fields.noCheckIn'),
      )}
      onPress={() => navigation.navigate('Field', { fieldId: field.id })}
      {...props}
    />
  );
}
