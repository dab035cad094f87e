function NotificationBell() {
  return null;
}

export default NotificationBell;
