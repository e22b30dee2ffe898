import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ActionMenu } from '../../components/Menu.js';
import { EmptyState } from '../../components/States.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { fieldPins, regionAround } from '../../utils/fields.js';

export function FieldMap({ fields }) {
  const { t } = useWording();
  const { PinMap } = useServices();
  const navigation = useNavigation();
  const [sharedPin, setSharedPin] = useState(null);
  const pins = useMemo(() => fieldPins(fields), [fields]);
  if (pins.length === 0)
    return (
      <EmptyState
        icon="map-marker-off-outline"
        title={t('fields.noPins')}
        hint={t('fields.noPinsHint')}
      />
    );

  const open = ({ id }) => navigation.navigate('Field', { fieldId: id });
  return (
    <>
      <PinMap
        pins={pins}
        region={regionAround(pins)}
        onPressPin={(pin) => (pin.fields.length > 1 ? setSharedPin(pin) : open(pin.fields[0]))}
      />
      {sharedPin && (
        <ActionMenu
          title={t('fields.atThisPin')}
          actions={sharedPin.fields.map((field) => ({
            title: field.name,
            subtitle: field.addressText,
            onPress: () => open(field),
          }))}
          onClose={() => setSharedPin(null)}
        />
      )}
    </>
  );
}
