import {Page} from '../../../components/Page';
import {VisitsSection} from './VisitsSection';

export const VisitsTab = ({clientId}: {clientId: string}) => (
  <Page>
    <VisitsSection target={{clientId}} shownAtFirst={30} />
  </Page>
);
