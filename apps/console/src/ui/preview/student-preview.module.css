.phone {
  position: relative;
  width: min(376px, 100%);
  height: clamp(26rem, 100dvh - 12rem, 760px);
  margin-inline: auto;
  overflow: hidden;
  border: 8px solid var(--mantine-color-dark-6);
  border-radius: 36px;
  outline: 1px solid var(--icc-line);
}

.plain {
  position: relative;
  flex: 1;
  height: 100%;
  min-height: 16rem;
}

.layer {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  width: 100%;
  height: 100%;
  border: 0;
  background: var(--icc-surface);
}

.drawer,
.drawerBody {
  display: flex;
  flex-direction: column;
}

.drawerBody {
  flex: 1;
  padding: 0;
}
