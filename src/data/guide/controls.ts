import type { GuideArticle } from './article';

export const CONTROL_ARTICLES = [
  {
    id: 'groups',
    topic: 'Controls',
    title: 'Groups',
    body: `A group switches several devices with one tap. Make one on the **Groups** tab.

- A **light group** has on, off and brightness. It can mix Model P and Model A.
- An **outlet group** switches sockets. For each device, take both sockets or just one.

## Results
After each command, every member shows **OK**, **Offline** or **Failed** within five seconds. **Retry** sends the command again to those that missed it. Nothing is sent later by itself.

**Mixed** means that some members are on and some are off.`,
  },
  {
    id: 'routines',
    topic: 'Controls',
    title: 'Home & Away routines',
    body: `Each home has two routines, **Leaving** and **Returning**. They run only when you tap them. Sconce never uses your location.

## Edit one
Tap the pencil on the Home & Away bar, then **Add step**. Pick a device or a group, what to change, and the value. Drag a step by its handle, or use the arrows, to reorder.

## Read the result
Steps run in order, and one that fails doesn’t stop the rest.

- **Done:** every step worked.
- **Partial:** some did.
- **Failed:** none did.
- **Unfinished:** the app was closed or paused partway. The remaining steps never run.

Closing the sheet doesn’t stop a run. Tap the result on the bar to see it again.`,
  },
  {
    id: 'keep-on',
    topic: 'Controls',
    title: 'Keep a socket on',
    body: `Use **Keep on** for a socket that feeds a freezer, a router or a fish tank. It’s in **Device settings**, under Protection.

- The Power button reads and switches only the other socket.
- Groups and routines leave the socket on, and say so. That still counts as OK.
- Switching it off on the device screen asks first.

> Keep on is a rule in Sconce. It doesn’t stop the outlet’s own button, other apps or a power cut, and it doesn’t switch on a socket that is off.`,
  },
  {
    id: 'child-lock',
    topic: 'Controls',
    title: 'Child Lock',
    body: `Child Lock stops the outlet’s touch button from switching its sockets. The app still controls everything, and shows a lock beside the device.

Switch it on in **Device settings**, then press the button on the outlet to check that nothing happens.

> The sockets stay live. Child Lock is no protection against electric shock.`,
  },
  {
    id: 'remote',
    topic: 'Controls',
    title: 'Control from anywhere',
    body: `At home, Sconce talks straight to your outlets and shows **Local**. Away from home it goes through the server and shows **Remote**. That takes an account and a **bridge**: something that stays at home and passes your commands on.

## A spare phone as the bridge
1. Sign in on an old phone or a wall tablet that stays on your Wi-Fi.
2. In Settings, open **Remote control**.
3. Tap **Use this phone as the bridge**.

Leave it plugged in with Sconce open. Its screen stays awake.

## A computer as the bridge
In Remote control, tap **Link a computer**, and run the command that it shows on a computer that stays on.

A home has one bridge, and only its owner can change it. Try it before you travel: switch off Wi-Fi on your own phone and look for Remote.`,
  },
  {
    id: 'sharing',
    topic: 'Controls',
    title: 'Share your home',
    body: `Everyone in the household can have their own account.

1. In Settings, open **Sharing** and tap **Invite someone**.
2. Give them the code. It works once, for two days.
3. They tap **Join a home**, on the Welcome screen or in the home switcher.

Members can control and edit everything. Only the owner can invite, remove members, manage the bridge or delete the home.

When a member leaves, is removed or signs out, the home comes off their phone.

> Outlets have no password of their own. Anyone on your Wi-Fi can still reach them.`,
  },
] as const satisfies GuideArticle[];
