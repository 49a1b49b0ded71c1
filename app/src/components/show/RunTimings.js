import { formatDuration } from '@wingcall/rules/time.js';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Coffee from 'lucide-react-native/icons/coffee';
import Drama from 'lucide-react-native/icons/drama';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import { BAR_TEXT_SCALE } from '../../constants/tokens.js';
import { useRunSummary } from '../../hooks/show/useRunSummary.js';
import { useProduction } from '../../hooks/useProduction.js';
import { useVenueTime } from '../../hooks/useVenueTime.js';
import { dotted } from '../../utils/wording.js';
import { Banner, HeroCard, Loaded, Row, Scroll, SectionLabel, Text } from '../kit/index.js';
import ReportFromRunButton from '../reports/ReportFromRunButton.js';
import LateCallsBanner from './LateCallsBanner.js';

const withHours = (seconds) => formatDuration(seconds, { withHours: true });

/** How long a run took, by act, interval and hold, with the caller's marks. */
export default function RunTimings({ session, children }) {
  const request = useRunSummary(session);
  const { archived } = useProduction();
  const { time, exactTime } = useVenueTime();

  const renderSpan = ({ startedAt, endedAt, durationSec, beatTitle, ...look }, index) => (
    <Row
      key={index}
      icon={look.icon}
      tone={look.tone}
      title={look.title}
      subtitle={dotted(`${time(startedAt)} – ${time(endedAt)}`, beatTitle)}
      trailing={
        <Text variant="heading" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {formatDuration(durationSec)}
        </Text>
      }
    />
  );

  return (
    <Loaded request={request}>
      {({ startedAt, endedAt, totalSec, playingSec, acts, intervals, holds, marks }) => (
        <Scroll
          gap="sm"
          footer={!request.isUnsent && <ReportFromRunButton sessionId={session.id} />}
        >
          {children}
          {request.isUnsent && (
            <Banner
              icon={CloudOff}
              title={request.isPartial && 'Only the part called here'}
              message={`Kept on this device. The log is sent when ${archived ? 'the production is reopened' : 'the server answers'}.`}
            />
          )}
          <LateCallsBanner sessionId={session.id} />
          <HeroCard>
            <Text variant="label" tone="soft">
              Running time
            </Text>
            <Text variant="display">{withHours(totalSec)}</Text>
            <Text variant="small" tone="soft">
              {startedAt
                ? dotted(
                    `Up ${time(startedAt)}`,
                    endedAt && `Down ${time(endedAt)}`,
                    `Playing time ${withHours(playingSec)}`
                  )
                : 'No beat was called.'}
            </Text>
          </HeroCard>
          {[
            ...acts.map((act) => ({ ...act, icon: Drama })),
            ...intervals.map((span) => ({ ...span, icon: Coffee, tone: 'preset' })),
          ]
            .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt))
            .map(renderSpan)}
          {holds.length > 0 && <SectionLabel title="Holds" />}
          {holds
            .map((hold) => ({
              ...hold,
              title: hold.reason || 'Hold',
              icon: Pause,
              tone: 'warning',
            }))
            .map(renderSpan)}
          {marks.length > 0 && <SectionLabel title="Marks" />}
          {marks.map(({ at, text, beatTitle }, index) => (
            <Row key={index} icon={Flag} tone="blocking" title={dotted(exactTime(at), beatTitle)}>
              {Boolean(text) && <Text tone="soft">{text}</Text>}
            </Row>
          ))}
        </Scroll>
      )}
    </Loaded>
  );
}
