/** Debian installs `ip` and `nats-server` outside an ordinary user's PATH. */
export const PATH_WITH_SBIN = `${process.env.PATH}:/usr/sbin:/sbin`;
