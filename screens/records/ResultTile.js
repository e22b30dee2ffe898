import { Tile } from '../../components/Row.js';
import { useWording } from '../../contexts/LanguageContext.js';

export function ResultTile({ result }) {
  const { t } = useWording();
  return (
    <Tile
      text={t(`resultLetters.${result}`)}
      label={t(`results.${result}`)}
      ground={result}
      tone="onFill"
    />
  );
}
