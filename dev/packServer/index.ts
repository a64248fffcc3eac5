export { setPackServerFault, type PackServerFault } from './control';
export { startPackServer, type PackServer } from './startPackServer';
