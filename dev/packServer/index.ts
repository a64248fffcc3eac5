export { DEFAULT_PACK_SERVER_PORT, setPackServerFault, type PackServerFault } from './control';
export { startPackServer, type PackServer } from './startPackServer';
