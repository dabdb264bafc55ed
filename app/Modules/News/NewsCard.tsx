import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { PillButton } from '@Components/Buttons';
import { CardFrame } from '@Components/CardFrame';
import { Label } from '@Components/Label';
import { Prompt } from '@Components/Prompt';
import { Touchable } from '@Components/Touchable';
import { useNow } from '@Hooks/useNow';
import { openPage } from '@Services/Device/browser';
import { goTo } from '@Services/navigator';
import { capitalise } from '@Utils/text';

import { ageText, freshHeadlines, MAX_HEADLINES } from './rules';
import { useNews } from './useNews';

const LIST_HEIGHT = MAX_HEADLINES * 60;

export function NewsCard() {
  const now = useNow();
  return (
    <CardFrame state={useNews()} height={LIST_HEIGHT}>
      {({ headlines }) => {
        const fresh = freshHeadlines(headlines, now);
        if (fresh.length > 0) {
          return fresh.map((headline) => (
            <HeadlineRow
              key={headline.url}
              title={headline.title}
              url={headline.url}
              byline={[
                headline.sourceName,
                capitalise(headline.category),
                ageText(headline, now),
              ].join(' · ')}
            />
          ));
        }
        return (
          <Prompt message="No fresh headlines from your sources">
            <PillButton kind="quiet" title="Choose sources" onPress={() => goTo('NewsSources')} />
          </Prompt>
        );
      }}
    </CardFrame>
  );
}

const HeadlineRow = memo(function HeadlineRow({
  title,
  url,
  byline,
}: Record<'title' | 'url' | 'byline', string>) {
  return (
    <Touchable role="link" onPress={() => openPage(url)} style={styles.row}>
      <Label variant="strong" style={styles.title}>
        {title}
      </Label>
      <Label variant="caption" tone="muted">
        {byline}
      </Label>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 5, gap: 1 },
  title: { fontSize: 15.5 },
});
