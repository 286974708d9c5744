export { DrawnRouteMap as RouteMap } from './DrawnRouteMap';
