import { useWorkspace } from '#context/WorkspaceContext';
import { useActions } from '#hooks/data/useActions';
import { useCount } from '#hooks/data/useList';
import { useJobList, useOwnWork } from '#hooks/data/useOwnWork';
import { ownTickets, ticketList, ticketOperations } from '#repositories/tickets';

export const useTickets = (filters) => useJobList({ own: ownTickets, list: ticketList }, filters);

export const useOwnTickets = (due) => useOwnWork(ownTickets(useWorkspace().user), due);

export const useTicketCount = (filters) => useCount(ticketList(useWorkspace().user, filters));

export const useTicketActions = () => useActions(ticketOperations);
