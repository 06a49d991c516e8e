import { Command, InvalidArgumentError } from 'commander';
import { HelpDeskModule } from '../support/help-desk.module.ts';
import { type DeskTicket, HelpDesk } from '../support/help-desk.ts';
import { wholeNumber } from './whole-number.ts';
import { withServices } from './with-services.ts';

const NUMBER_ARGUMENT = [
  '<number>',
  "the ticket's number",
  wholeNumber,
] as const;

function atDesk<Result>(
  work: (desk: HelpDesk) => Promise<Result>,
): Promise<Result> {
  return withServices({ imports: [HelpDeskModule] }, services =>
    work(services.get(HelpDesk)),
  );
}

function describeTicket(ticket: DeskTicket): string {
  const { number, state, subject, email, siteName, createdAt } = ticket;
  const about = [siteName, ticket.deviceModel, ticket.appVersion];
  const text = [
    `Ticket ${number} (${state}): ${subject}`,
    [email, createdAt.toISOString(), ...about].filter(Boolean).join(', '),
    ticket.body,
    ...ticket.answers.map(({ body }) => `Answer: ${body}`),
  ].join('\n');
  // What users typed must neither steer the terminal nor pass for a ticket.
  return text.replace(/[^\P{Cc}\n]/gu, ' ').replaceAll('\n', '\n  ');
}

async function list(options: { all?: boolean; json?: boolean }): Promise<void> {
  const includeClosed = options.all ?? false;
  const tickets = await atDesk(desk => desk.list({ includeClosed }));
  if (options.json) console.log(JSON.stringify(tickets));
  else console.log(tickets.map(describeTicket).join('\n\n') || 'No tickets.');
}

async function answer(number: number, text: string): Promise<void> {
  await atDesk(desk => desk.answer(number, text));
  console.log(`Ticket ${number} is answered.`);
}

async function close(number: number): Promise<void> {
  await atDesk(desk => desk.close(number));
  console.log(`Ticket ${number} is closed.`);
}

function someText(argument: string): string {
  if (argument.trim()) return argument.trim();
  throw new InvalidArgumentError('Write an answer.');
}

export function ticketsCommand(): Command {
  const tickets = new Command('tickets').description("users' support tickets");
  tickets
    .command('list')
    .description('show the tickets that are not closed')
    .option('--all', 'closed ones too')
    .option('--json', 'print JSON')
    .action(list);
  tickets
    .command('answer')
    .description('answer a ticket and notify its writer')
    .argument(...NUMBER_ARGUMENT)
    .argument('<text>', 'the answer', someText)
    .action(answer);
  tickets
    .command('close')
    .description('close a ticket')
    .argument(...NUMBER_ARGUMENT)
    .action(close);
  return tickets;
}
