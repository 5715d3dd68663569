import { TicketScreen } from './TicketScreen';

export const ticketsScreens = [{ name: 'Ticket', component: TicketScreen }];
