import {
  ERROR_STATUS,
  type ChatMessage,
  type ErrorCode,
  type User,
  type Vessel,
} from '@headland/contract';
import { ApiError } from '../../../src/services';
import { buildMessage } from '../../fixtures';
import type { ServerData } from './serverData';

export const buildApiError = (
  code: ErrorCode,
  message = `The server answered ${code}.`,
): ApiError => new ApiError(ERROR_STATUS[code], { code, message });

/** A token names its user, so that a session outlives a reload of the preview. */
export const buildSessionToken = (user: User): string => `token-${user.id}`;

export const findUserByToken = (data: ServerData, token: string | undefined): User | undefined =>
  data.users.find(user => buildSessionToken(user) === token);

export const getUserByEmail = (data: ServerData, email: string): User => {
  const user = data.users.find(candidate => candidate.email === email);
  if (!user) {
    throw buildApiError('invalidCredentials');
  }
  return user;
};

export const getById = <Row extends { id: string }>(rows: readonly Row[], id: string): Row => {
  const row = rows.find(candidate => candidate.id === id);
  if (!row) {
    throw buildApiError('notFound');
  }
  return row;
};

export const listMemberVessels = (data: ServerData, user: User): Vessel[] => {
  const vesselIds = new Set(
    data.memberships.filter(({ userId }) => userId === user.id).map(({ vesselId }) => vesselId),
  );
  return data.vessels.filter(vessel => vesselIds.has(vessel.id));
};

export const listThread = (data: ServerData, vesselId: string): ChatMessage[] =>
  data.messages.filter(message => message.vesselId === vesselId);

export const appendMessage = (
  data: ServerData,
  vesselId: string,
  fields: Partial<ChatMessage>,
): ChatMessage => {
  const seq = (listThread(data, vesselId).at(-1)?.seq ?? 0) + 1;
  const message = buildMessage(getById(data.vessels, vesselId), { ...fields, seq });
  data.messages.push(message);
  return message;
};

/** Selects one page of `rows`. The cursor is the index of the page's first row. */
export const selectPage = <Row>(
  rows: readonly Row[],
  { cursor = '0', limit }: { cursor?: string; limit: number },
): { rows: Row[]; next: string | null } => {
  const endIndex = Number(cursor) + limit;
  return {
    rows: rows.slice(Number(cursor), endIndex),
    next: endIndex < rows.length ? String(endIndex) : null,
  };
};
