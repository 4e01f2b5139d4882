import readline from 'node:readline';

export async function describePairingCode(shop) {
  const { code } = await shop.agent.createPairingCode();
  return `${code} links "${shop.profile.name}" (valid for 15 minutes)`;
}

function describeConnection({ profile, agent }) {
  const status = agent.isConnected ? 'connected' : 'disconnected';
  return `${profile.key.padEnd(11)} ${status}, ${agent.state.queue.length} queued changes`;
}

const COMMANDS = {
  code: { description: 'print a new pairing code', run: describePairingCode },
  disconnect: {
    description: "cut the shop's connection; it trades on and queues its changes",
    async run(shop) {
      await shop.agent.disconnect();
      return `${shop.profile.name} is disconnected. The app shows it offline within 2 minutes.`;
    },
  },
  connect: {
    description: 'restore the connection and send the queue',
    run(shop) {
      shop.agent.connect();
      return describeConnection(shop);
    },
  },
  cancel: {
    description: 'cancel an item, which sends a push',
    run(shop) {
      shop.cancelItem();
      return `Cancelled an item at ${shop.profile.name}.`;
    },
  },
  status: { description: 'show the connection and the queue', run: describeConnection },
};

export function describeCommands(shops) {
  const shopKeys = shops.map((shop) => shop.profile.key).join(', ');
  const rows = Object.entries(COMMANDS).map(
    ([name, { description }]) => `  ${`${name} <shop>`.padEnd(19)}${description}`,
  );
  return [`Type a command and Enter. <shop> is one of ${shopKeys}.`, ...rows].join('\n');
}

async function runCommand(line, shops) {
  const [name, shopKey] = line.trim().toLowerCase().split(/\s+/);
  const shop = shops.find(({ profile }) => profile.key === shopKey);
  return Object.hasOwn(COMMANDS, name) && shop ? COMMANDS[name].run(shop) : describeCommands(shops);
}

/** Runs each line of standard input as a command. */
export function readCommands(shops) {
  readline.createInterface({ input: process.stdin }).on('line', (line) => {
    runCommand(line, shops).then(console.log, (error) => console.error(error.message));
  });
}
