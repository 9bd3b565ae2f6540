import Bowser from 'bowser';

const MAX_USER_AGENT_LENGTH = 300;

/** "Chrome on Windows". The phone app's requests carry the agent of the platform's HTTP client. */
export function describeDevice(userAgent = ''): string {
  if (userAgent.startsWith('okhttp')) return 'Android app';
  if (userAgent.includes('CFNetwork')) return 'iOS app';
  const agent = userAgent ? Bowser.parse(userAgent.slice(0, MAX_USER_AGENT_LENGTH)) : undefined;
  return agent?.browser.name && agent.os.name
    ? `${agent.browser.name} on ${agent.os.name}`
    : 'Another program';
}
