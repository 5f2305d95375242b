import Notice from '../../../components/Notice';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {buildRequest} from '../../../services/api/requests';
import {CHANNELS} from '../../../utils/reminders';

/** Warns about those of `channels` that the server cannot send on. */
const ChannelNotice = ({channels = Object.keys(CHANNELS)}) => {
  const {data} = useServerQuery(buildRequest('GET', '/message-channels'));
  const labels = channels
    .filter(channel => data && !data.configured.includes(channel))
    .map(channel => CHANNELS[channel].label);
  if (labels.length === 0) {
    return null;
  }
  const subject = `${labels.join(' and ')} ${labels.length > 1 ? 'are' : 'is'}`;
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      message={`${subject} not set up on your server. Those messages wait until whoever runs it adds the settings.`}
    />
  );
};

export default ChannelNotice;
