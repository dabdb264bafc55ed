import { type NewsSource, newsSourcesSchema } from '@morning-board/contract';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { PillButton } from '@Components/Buttons';
import { CheckRow } from '@Components/ListRow';
import { Page } from '@Components/Page';
import { Row } from '@Components/Row';
import { ScrollBody } from '@Components/Screen';
import { SectionTitle } from '@Components/SectionTitle';
import { StateView } from '@Components/StateView';
import { useBackendQuery } from '@Hooks/useBackendQuery';
import { getFromBackend } from '@Services/Backend/client';
import { notify } from '@Services/notices';
import { newsPreference } from '../preference';
import { capitalise } from '@Utils/text';

import { chosenSources, toggleSources } from './selection';

export function NewsSourcesScreen() {
  const state = useBackendQuery(['newsSources'], (signal) =>
    getFromBackend('/news/sources', newsSourcesSchema, { signal }),
  );
  return (
    <Page title="News sources">
      <ScrollBody>
        <StateView state={state} height={200}>
          {(catalogue) => <SourcePicker catalogue={catalogue} />}
        </StateView>
      </ScrollBody>
    </Page>
  );
}

function SourcePicker({ catalogue }: { catalogue: NewsSource[] }) {
  const chosen = new Set(chosenSources(catalogue, newsPreference.use()));
  const groups = [...new Set(catalogue.map(({ category }) => category))].map((category) => {
    const sources = catalogue.filter((source) => source.category === category);
    return {
      title: capitalise(category),
      sources,
      on: sources.some((source) => chosen.has(source)),
    };
  });

  function toggle(sources: NewsSource[]) {
    const next = toggleSources(catalogue, newsPreference.get(), sources);
    if (next) newsPreference.set(next);
    else notify('Keep at least one category');
  }

  return (
    <>
      <SectionTitle text="Categories" />
      <Row wrap gap={6} style={styles.categories}>
        {groups.map(({ title, sources, on }) => (
          <PillButton
            key={title}
            role="checkbox"
            aria-checked={on}
            title={title}
            kind={on ? 'primary' : 'plain'}
            onPress={() => toggle(sources)}
            style={styles.category}
          />
        ))}
      </Row>
      {groups
        .filter(({ on }) => on)
        .map(({ title, sources }) => (
          <Fragment key={title}>
            <SectionTitle text={`${title} sources`} />
            {sources.map((source) => (
              <CheckRow
                key={source.id}
                title={source.name}
                checked={chosen.has(source)}
                onPress={() => toggle([source])}
              />
            ))}
          </Fragment>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  categories: { rowGap: 6 },
  category: { flexGrow: 1, paddingHorizontal: 12 },
});
