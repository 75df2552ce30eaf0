import {Button} from './Button';
import {Card} from './Card';
import type {IconName} from './Icon';
import {ListRow} from './rows';
import type {LinkAction} from './Section';
import {tones} from './theme';

const ICONS = {
  primary: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
} as const;

type Props = {
  title: string;
  detail?: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: LinkAction;
};

/** A tinted card that asks for attention, with the way to mend the matter. */
export function Notice({title, detail, tone = 'warning', icon = ICONS[tone], action}: Props) {
  return (
    <Card
      dense
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={{backgroundColor: tones[tone].tint}}>
      <ListRow
        icon={icon}
        iconTone={tone}
        title={title}
        detail={detail}
        action={action && <Button {...action} variant="link" />}
      />
    </Card>
  );
}
