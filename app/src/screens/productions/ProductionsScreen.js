import { GENRE_NAMES } from '@wingcall/rules/productions/resources.js';
import { ROLE_NAMES } from '@wingcall/rules/roles.js';
import Archive from 'lucide-react-native/icons/archive';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Drama from 'lucide-react-native/icons/drama';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { newsInWords } from '../../components/company/newsInWords.js';
import {
  Badge,
  Banner,
  Button,
  EmptyState,
  Header,
  Loaded,
  Page,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components/kit/index.js';
import AccountButton from '../../components/shell/AccountButton.js';
import { PRODUCTION_ROUTES } from '../../constants/routes/productions.js';
import { useNews } from '../../hooks/company/useNews.js';
import { useInvitations } from '../../hooks/members/useInvitations.js';
import { useAction } from '../../hooks/useAction.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useStore } from '../../hooks/useStore.js';
import { dateRange, dotted } from '../../utils/wording.js';

function ProductionRow({ listed }) {
  const navigator = useNavigator();
  const { id, role } = listed;
  const { name, genre, startDate, endDate, archived } =
    useStore('views', (views) => views[id]?.tables.productions.get(id)) ?? listed;
  const news = useNews(id);
  const words = newsInWords(news);
  return (
    <Row
      icon={archived ? Archive : Drama}
      tone={archived ? 'muted' : 'title'}
      title={name}
      subtitle={dateRange(startDate, endDate)}
      trailing={<Badge count={news.waiting} />}
      onPress={() => navigator.open(PRODUCTION_ROUTES.home, { productionId: id })}
    >
      <Text variant="small" tone="accent">
        {dotted(GENRE_NAMES[genre], ROLE_NAMES[role], archived && 'Archived')}
      </Text>
      {Boolean(words) && (
        <Text variant="small" bold>
          {words}
        </Text>
      )}
    </Row>
  );
}

/** The productions that a person is in or is invited to, with Create and Join. */
export default function ProductionsScreen() {
  const navigator = useNavigator();
  const { productions, failure, refresh } = useStore('directory');
  const { invitations, failure: invitationsFailure } = useInvitations();
  const [reload, isReloading] = useAction(refresh);

  const staleness = (failure || invitationsFailure) && (
    <Banner
      icon={CloudOff}
      message="The server did not answer, so this may be out of date."
      action={{ label: isReloading ? 'Trying…' : 'Refresh', run: reload }}
    />
  );
  const actions = (
    <>
      <Button
        grow
        icon={Plus}
        title="Create"
        onPress={() => navigator.open(PRODUCTION_ROUTES.create)}
      />
      <Button
        grow
        kind="secondary"
        icon={Ticket}
        title="Join"
        onPress={() => navigator.open(PRODUCTION_ROUTES.join)}
      />
    </>
  );

  return (
    <Screen>
      <Header title="Productions">
        <AccountButton />
      </Header>
      <Loaded
        request={{ data: productions ?? undefined, failure: !isReloading && failure, reload }}
      >
        {() =>
          productions.length + invitations.length === 0 ? (
            <EmptyState
              icon={Drama}
              title="Create or join a production"
              message="Start your own show, or enter the invite code from your stage manager."
            >
              {actions}
              {staleness}
            </EmptyState>
          ) : (
            <Page gap="sm" footer={<Stack row>{actions}</Stack>}>
              {invitations.map(({ id, name, invitedAs }) => (
                <Row
                  key={id}
                  isSelected
                  icon={MailOpen}
                  tone="accent"
                  title={name}
                  onPress={() => navigator.open(PRODUCTION_ROUTES.invitation, { invitationId: id })}
                >
                  <Text variant="small" tone="soft">
                    {dotted('You are invited', invitedAs)}
                  </Text>
                </Row>
              ))}
              {[...productions]
                .reverse()
                .sort((a, b) => a.archived - b.archived)
                .map((listed) => (
                  <ProductionRow key={listed.id} listed={listed} />
                ))}
              {staleness}
            </Page>
          )
        }
      </Loaded>
    </Screen>
  );
}
