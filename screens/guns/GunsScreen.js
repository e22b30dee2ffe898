import { GUN_TYPES } from '@sabacho/functions/models/catalogue.js';
import { useMemo, useState } from 'react';
import { CardList } from '../../components/CardList.js';
import { ChipBar } from '../../components/Chip.js';
import { GunRow } from '../../components/GunRow.js';
import { OptionChip } from '../../components/Menu.js';
import { Screen } from '../../components/Screen.js';
import { SearchBox } from '../../components/SearchBox.js';
import { EmptyState, Loaded } from '../../components/States.js';
import { useWording } from '../../contexts/LanguageContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useCatalogue, useGunSearch } from '../../hooks/catalogue.js';
import { NONE } from '../../hooks/queries.js';

export function GunsScreen({ navigation }) {
  const { t, format } = useWording();
  const { catalogue } = useServices();
  const makers = useCatalogue('makers').data ?? NONE;
  const [search, setSearch] = useState({ query: '' });
  const { query, matches } = useGunSearch(search);
  const sections = useMemo(
    () => [{ title: t('guns.count', { count: matches.length }), rows: matches }],
    [t, matches],
  );
  const change = (part) => setSearch({ ...search, ...part });

  const toolbar = (
    <>
      <SearchBox
        label={t('guns.search')}
        value={search.query}
        onChange={(text) => change({ query: text })}
      />
      <ChipBar>
        <OptionChip
          title={t('guns.maker')}
          noneLabel={t('common.all')}
          options={makers.map((maker) => ({ value: maker.id, label: format.maker(maker) }))}
          value={search.makerId}
          onChange={(makerId) => change({ makerId })}
        />
        <OptionChip
          title={t('guns.type')}
          noneLabel={t('common.all')}
          options={GUN_TYPES.map((type) => ({ value: type, label: t(`gunTypes.${type}`) }))}
          value={search.type}
          onChange={(type) => change({ type })}
        />
      </ChipBar>
    </>
  );

  return (
    <Screen root title={t('tabs.Guns')} toolbar={toolbar}>
      <Loaded query={query}>
        {() => (
          <CardList
            sections={sections}
            renderRow={(gun) => (
              <GunRow gun={gun} onPress={() => navigation.navigate('Gun', { gunId: gun.id })} />
            )}
            empty={
              <EmptyState icon="magnify" title={t('guns.noMatch')} hint={t('common.noMatchHint')} />
            }
            resetOn={search}
            onRefresh={catalogue.refresh}
          />
        )}
      </Loaded>
    </Screen>
  );
}
