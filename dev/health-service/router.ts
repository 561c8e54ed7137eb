import { handleApiRequest } from './api/api-endpoint';
import { createUnavailableError } from './api/errors';
import { applyFault } from './faults/fault-replies';
import { createFaultSet } from './faults/fault-set';
import {
  createHtmlReply,
  createPreflightReply,
  ReplyError,
  type HttpRequest,
  type Reply,
} from './http';
import { handleAuthorizeRequest } from './oauth/authorize-endpoint';
import { handleRevokeRequest, handleTokenRequest, isRefreshRequest } from './oauth/token-endpoints';
import { parseFaultsForm, renderFaultsPage } from './pages/faults-page';
import type { ServiceState } from './service-state';

function dispatchRequest(request: HttpRequest, state: ServiceState): Reply | null {
  if (request.method === 'OPTIONS') return createPreflightReply(request);
  switch (`${request.method} ${request.url.pathname}`) {
    case 'GET /authorize':
    case 'POST /authorize':
      return handleAuthorizeRequest(request, state);
    case 'POST /token': {
      const reply = handleTokenRequest(request, state.issuer);
      if (!isRefreshRequest(request)) return reply;
      return applyFault(reply, state.faults.takeFault({ endpoint: 'refresh' }), state.issuer);
    }
    case 'POST /revoke':
      return state.faults.takeFault({ endpoint: 'revoke' })
        ? createUnavailableError().reply
        : handleRevokeRequest(request, state.issuer);
    case 'GET /faults':
      return createHtmlReply(renderFaultsPage(state.faults.listActiveFaults()));
    case 'POST /faults':
      state.faults = createFaultSet(parseFaultsForm(request.body));
      return { status: 303, headers: { Location: '/faults' } };
    default:
      return handleApiRequest(request, state);
  }
}

/** Returns the reply to `request`, or null when a fault leaves it unanswered. */
export function routeRequest(request: HttpRequest, state: ServiceState): Reply | null {
  try {
    return dispatchRequest(request, state);
  } catch (error) {
    if (error instanceof ReplyError) return error.reply;
    throw error;
  }
}
