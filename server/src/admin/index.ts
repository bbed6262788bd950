export { createAdminHandlers } from './adminRoutes';
export { connectOperator, type Operator } from './operator';
export { isOrganisationUser, isOrganisationVessel } from './rosterQueries';
