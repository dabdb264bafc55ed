import type { Headline } from '@morning-board/contract';
import { memo } from 'react';

import { PillButton } from '@Components/Buttons';
import { CardFrame } from '@Components/CardFrame';
import { CardPrompt } from '@Components/CardPrompt';
import { Label } from '@Components/Label';
import { Touchable } from '@Components/Touchable';
import { TEXT_VARIANTS } from '@Constants/typography';
import { useModuleSlot } from '@Contexts/moduleSlot';
import { useNow } from '@Hooks/useNow';
import { openPage } from '@Services/Device/browser';
import { goTo } from '@Services/navigator';
import { payloadOf } from '@Utils/payloads';
import { stylesOnDemand } from '@Utils/styles';
import { capitalise } from '@Utils/text';

import { useRecordLook } from './lastLook';
import { ageText, CLOSED_HEADLINES, fairMix, OPEN_HEADLINES } from './rules';
import { useNews } from './useNews';

const NOTHING_FRESH = 'No fresh headlines from your sources';
const CLOSED_LINES = 2;
const ROW_PADDING = 2;
const ROW_HEIGHT =
  CLOSED_LINES * TEXT_VARIANTS.line.lineHeight + TEXT_VARIANTS.fine.lineHeight + 2 * ROW_PADDING;

const spoken = (headlines: Headline[]) =>
  fairMix(headlines, CLOSED_HEADLINES)
    .map(({ title }) => title)
    .join('; ') || NOTHING_FRESH;

export function NewsCard() {
  const now = useNow();
  const { open } = useModuleSlot();
  const state = useNews();
  useRecordLook('payload' in state ? state.updatedAt : undefined, now);
  const more = Math.min(payloadOf(state)?.length ?? 0, OPEN_HEADLINES) - CLOSED_HEADLINES;

  return (
    <CardFrame
      state={state}
      height={CLOSED_HEADLINES * ROW_HEIGHT}
      note={!open && more > 0 && `${more} more`}
      spoken={spoken}
    >
      {(headlines) =>
        headlines.length > 0 ? (
          fairMix(headlines, open ? OPEN_HEADLINES : CLOSED_HEADLINES).map((headline) => (
            <HeadlineRow
              key={headline.url}
              title={headline.title}
              url={headline.url}
              byline={[
                headline.sourceName,
                capitalise(headline.category),
                ageText(headline, now),
              ].join(' · ')}
              whole={open}
            />
          ))
        ) : (
          <CardPrompt message={NOTHING_FRESH}>
            <PillButton kind="quiet" title="Choose sources" onPress={() => goTo('NewsSources')} />
          </CardPrompt>
        )
      }
    </CardFrame>
  );
}

interface HeadlineRowProps extends Record<'title' | 'url' | 'byline', string> {
  whole: boolean;
}

const HeadlineRow = memo(function HeadlineRow({ title, url, byline, whole }: HeadlineRowProps) {
  return (
    <Touchable
      role="link"
      onPress={() => openPage(url)}
      style={[styles.row, whole && styles.whole]}
    >
      <Label variant="line" numberOfLines={whole ? undefined : CLOSED_LINES}>
        {title}
      </Label>
      <Label variant="fine" tone="muted">
        {byline}
      </Label>
    </Touchable>
  );
});

const styles = stylesOnDemand({
  // Short headlines share out the room that long ones would need, so new ones move no other card.
  row: { flexGrow: 1, justifyContent: 'center', paddingVertical: ROW_PADDING },
  whole: { paddingVertical: 5 },
});
