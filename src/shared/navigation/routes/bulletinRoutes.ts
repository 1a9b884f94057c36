export type BulletinRoutes = {Bulletins: undefined};
