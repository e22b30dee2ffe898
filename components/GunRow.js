import { useWording } from '../contexts/LanguageContext.js';
import { useCatalogueById } from '../hooks/catalogue.js';
import { dotted } from '../utils/format.js';
import { GunDrawing } from './GunDrawing.js';
import { Row } from './Row.js';

export function GunRow({ gun, onPress }) {
  const { t, format } = useWording();
  const maker = useCatalogueById('makers').get(gun.makerId);
  return (
    <Row
      start={<GunDrawing type={gun.type} width={60} />}
      title={format.gun(gun)}
      subtitle={dotted(format.maker(maker), t(`gunTypes.${gun.type}`), t(`gunPowers.${gun.power}`))}
      onPress={() => onPress(gun)}
    />
  );
}
