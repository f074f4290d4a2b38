import type { ApiSchemas } from './sendRequest';

export type JourneyBand = ApiSchemas['JourneyBand'];
export type CareerStage = ApiSchemas['CareerStage'];

/** The member's whole Member Twin state. */
export type Hub = ApiSchemas['HubResponse'];
export type CurrentMatch = ApiSchemas['CurrentMatch'];
export type MatchSummary = ApiSchemas['MatchSummary'];
export type Quota = ApiSchemas['Quota'];
export type ReportReason = ApiSchemas['ReportReason'];

export type Catalogue = ApiSchemas['CatalogueResponse'];
export type CatalogueQuestion = ApiSchemas['CatalogueQuestion'];

export type TwinMessage = ApiSchemas['MessageResponse'];
export type MessagePage = ApiSchemas['MessagePage'];
export type Member = TwinMessage['sender'];

export type Room = ApiSchemas['RoomResponse'];
export type OpenRoom = ApiSchemas['OpenRoom'];

export type MatchUpdateEvent = ApiSchemas['MatchUpdateEvent'];
export type RoomStateEvent = ApiSchemas['RoomStateEvent'];
export type MessageAck = ApiSchemas['MessageAcceptedAck'] | ApiSchemas['MessageRefusedAck'];
