import {type ComponentProps, useState} from 'react';
import {Chooser} from '../../../components/dialog/Chooser';
import {ListRow} from '../../../components/rows';

type Props = ComponentProps<typeof ListRow> & {
  chooser: Omit<ComponentProps<typeof Chooser<string>>, 'onClose'>;
};

/** A row that opens a list of options. */
export function ChoiceRow({chooser, ...row}: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow {...row} onPress={() => setOpen(true)} />
      {isOpen && <Chooser {...chooser} onClose={() => setOpen(false)} />}
    </>
  );
}
