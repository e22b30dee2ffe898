import { useDeferredValue, useMemo, useState } from 'react';
import { Chip, ChipBar } from '../../components/Chip.js';
import { Screen } from '../../components/Screen.js';
import { SearchBox } from '../../components/SearchBox.js';
import { Loaded } from '../../components/States.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useViewer } from '../../contexts/ViewerContext.js';
import { useCatalogue } from '../../hooks/catalogue.js';
import { searchFields } from '../../utils/fields.js';
import { FieldList } from './FieldList.js';
import { FieldMap } from './FieldMap.js';
import { PrefectureChip } from './PrefectureChip.js';

function Matches({ fields, search, showsMap }) {
  const regions = useViewer().profile?.regions;
  const [mine, others] = useMemo(
    () => searchFields(fields, { ...search, regions }),
    [fields, search, regions],
  );
  const all = useMemo(() => [...mine, ...others], [mine, others]);
  return showsMap ? (
    <FieldMap fields={all} />
  ) : (
    <FieldList catalogue={fields} mine={mine} others={others} resetOn={search} />
  );
}

export function FieldsScreen() {
  const { t } = useWording();
  const { PinMap } = useServices();
  const [search, setSearch] = useState({ query: '' });
  const [showsMap, setShowsMap] = useState(false);
  const settledSearch = useDeferredValue(search);
  const change = (part) => setSearch({ ...search, ...part });

  const toolbar = (
    <>
      <SearchBox
        label={t('fields.search')}
        value={search.query}
        onChange={(query) => change({ query })}
      />
      <ChipBar>
        <PrefectureChip
          noneLabel={t('fields.allJapan')}
          value={search.prefecture}
          onChange={(prefecture) => change({ prefecture })}
        />
        {['indoor', 'outdoor'].map((kind) => (
          <Chip
            key={kind}
            role="checkbox"
            label={t(`fieldKinds.${kind}`)}
            selected={search.kind === kind}
            onPress={() => change({ kind: search.kind === kind ? undefined : kind })}
          />
        ))}
      </ChipBar>
    </>
  );
  const mapToggle = PinMap && {
    icon: showsMap ? 'format-list-bulleted' : 'map-outline',
    label: t(showsMap ? 'fields.showList' : 'fields.showMap'),
    onPress: () => setShowsMap(!showsMap),
  };

  return (
    <Screen root title={t('tabs.Fields')} actions={[mapToggle]} toolbar={toolbar}>
      <Loaded query={useCatalogue('fields')}>
        {(fields) => <Matches fields={fields} search={settledSearch} showsMap={showsMap} />}
      </Loaded>
    </Screen>
  );
}
