import {type ReactNode, useState} from 'react';
import {Button} from '../../../components/Button';
import {type LinkAction, Section} from '../../../components/Section';
import {useTranslation} from '../../../locales/useTranslation';

const SHOWN_AT_ONCE = 50;

type Props<Item> = {
  title: string;
  link?: LinkAction;
  items: Item[];
  children(shown: Item[]): ReactNode;
};

/** After weeks offline the queue can hold thousands, so it is drawn a part at a time. */
export function LongSection<Item>({items, children, ...heading}: Props<Item>) {
  const {t} = useTranslation();
  const [limit, setLimit] = useState(SHOWN_AT_ONCE);
  if (items.length === 0) return null;
  const count = Math.min(SHOWN_AT_ONCE, items.length - limit);
  return (
    <Section {...heading}>
      {children(items.slice(0, limit))}
      {count > 0 && (
        <Button
          variant="link"
          label={t('sync.showMore', {count})}
          onPress={() => setLimit(limit + count)}
        />
      )}
    </Section>
  );
}
